<!-- Written by scripts/makeArtwork.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp"
  android:viewportWidth="60" android:viewportHeight="60">
  <group android:translateX="-24" android:translateY="-24">
    <path android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="5"
      android:pathData="M47,28.5H61 M54,36a21,21 0 1,1 0,42a21,21 0 1,1 0,-42 M45,66V61 M54,66V55 M63,66V49" />
  </group>
</vector>
