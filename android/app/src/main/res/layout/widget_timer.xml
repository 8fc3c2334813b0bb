<merge xmlns:android="http://schemas.android.com/apk/res/android">
  <TextView
    android:id="@+id/project"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:ellipsize="end"
    android:maxLines="2"
    android:text="@string/widget_idle"
    android:textColor="@color/onSurface"
    android:textSize="15sp"
    android:textStyle="bold" />

  <Chronometer
    android:id="@+id/elapsed"
    android:layout_width="match_parent"
    android:layout_height="34dp"
    android:autoSizeMaxTextSize="26sp"
    android:autoSizeTextType="uniform"
    android:gravity="center_vertical"
    android:maxLines="1"
    android:textColor="@color/primary"
    android:textStyle="bold"
    android:visibility="gone" />

  <TextView
    android:id="@+id/hint"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:ellipsize="end"
    android:maxLines="1"
    android:text="@string/widget_idle_hint"
    android:textColor="@color/onSurfaceVariant"
    android:textSize="12sp" />
</merge>
