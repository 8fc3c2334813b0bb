<!-- Written by scripts/makeArtwork.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp" android:height="108dp"
  android:viewportWidth="108" android:viewportHeight="108">
  <group android:translateX="0" android:translateY="0">
    <path android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="5"
      android:pathData="M47,28.5H61 M54,36a21,21 0 1,1 0,42a21,21 0 1,1 0,-42 M45,66V61 M54,66V55 M63,66V49" />
  </group>
</vector>
