<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:id="@android:id/background">
    <shape android:innerRadius="28dp" android:shape="ring" android:thickness="8dp" android:useLevel="false">
      <solid android:color="@color/surfaceVariant" />
    </shape>
  </item>
  <item android:id="@android:id/progress">
    <rotate android:fromDegrees="270" android:toDegrees="270">
      <shape android:innerRadius="28dp" android:shape="ring" android:thickness="8dp" android:useLevel="true">
        <solid android:color="@color/primary" />
      </shape>
    </rotate>
  </item>
</layer-list>
