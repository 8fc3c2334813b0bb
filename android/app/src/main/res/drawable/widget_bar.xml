<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:id="@android:id/background">
    <shape>
      <solid android:color="@color/surfaceVariant" />
      <corners android:radius="3dp" />
    </shape>
  </item>
  <item android:id="@android:id/progress">
    <clip>
      <shape>
        <solid android:color="@color/primary" />
        <corners android:radius="3dp" />
      </shape>
    </clip>
  </item>
</layer-list>
