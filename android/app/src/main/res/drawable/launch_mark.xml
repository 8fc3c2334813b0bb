<!-- Written by scripts/makeArtwork.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="112dp" android:height="112dp"
  android:viewportWidth="72" android:viewportHeight="72">
  <group android:translateX="-18" android:translateY="-18">
    <path android:fillColor="#0B6B5B" android:pathData="M54,18a36,36 0 1,1 0,72a36,36 0 1,1 0,-72" />
    <path android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="5"
      android:pathData="M47,28.5H61 M54,36a21,21 0 1,1 0,42a21,21 0 1,1 0,-42 M45,66V61 M54,66V55 M63,66V49" />
  </group>
</vector>
