<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@android:id/background"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:background="@drawable/widget_card"
  android:orientation="vertical"
  android:padding="14dp">

  <LinearLayout
    android:layout_width="match_parent"
    android:layout_height="0dp"
    android:layout_weight="1"
    android:orientation="vertical">
    <include layout="@layout/widget_timer" />
  </LinearLayout>

  <LinearLayout
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:orientation="horizontal">
    <TextView
      android:id="@+id/hours"
      android:layout_width="0dp"
      android:layout_height="wrap_content"
      android:layout_weight="1"
      android:maxLines="1"
      android:textColor="@color/onSurface"
      android:textSize="13sp"
      android:textStyle="bold" />
    <TextView
      android:id="@+id/percent"
      android:layout_width="wrap_content"
      android:layout_height="wrap_content"
      android:textColor="@color/onSurfaceVariant"
      android:textSize="13sp" />
  </LinearLayout>

  <ProgressBar
    android:id="@+id/progress"
    style="@android:style/Widget.ProgressBar.Horizontal"
    android:layout_width="match_parent"
    android:layout_height="6dp"
    android:layout_marginTop="4dp"
    android:importantForAccessibility="no"
    android:progressDrawable="@drawable/widget_bar" />
</LinearLayout>
