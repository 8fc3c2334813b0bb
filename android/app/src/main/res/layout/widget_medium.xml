<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@android:id/background"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:background="@drawable/widget_card"
  android:baselineAligned="false"
  android:gravity="center_vertical"
  android:orientation="horizontal"
  android:paddingHorizontal="20dp">

  <LinearLayout
    android:layout_width="0dp"
    android:layout_height="wrap_content"
    android:layout_weight="1"
    android:orientation="vertical">
    <include layout="@layout/widget_timer" />
  </LinearLayout>

  <LinearLayout
    android:layout_width="wrap_content"
    android:layout_height="wrap_content"
    android:layout_marginStart="16dp"
    android:gravity="center_horizontal"
    android:orientation="vertical">
    <FrameLayout
      android:layout_width="wrap_content"
      android:layout_height="wrap_content"
      android:layout_marginBottom="6dp">
      <ProgressBar
        android:id="@+id/progress"
        style="@android:style/Widget.ProgressBar.Horizontal"
        android:layout_width="72dp"
        android:layout_height="72dp"
        android:importantForAccessibility="no"
        android:maxHeight="72dp"
        android:progressDrawable="@drawable/widget_ring" />
      <TextView
        android:id="@+id/percent"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:layout_gravity="center"
        android:textColor="@color/onSurface"
        android:textSize="16dp"
        android:textStyle="bold" />
    </FrameLayout>
    <TextView
      android:id="@+id/hours"
      android:layout_width="wrap_content"
      android:layout_height="wrap_content"
      android:textColor="@color/onSurface"
      android:textSize="15sp"
      android:textStyle="bold" />
    <TextView
      android:id="@+id/goal"
      android:layout_width="wrap_content"
      android:layout_height="wrap_content"
      android:textColor="@color/onSurfaceVariant"
      android:textSize="12sp" />
  </LinearLayout>
</LinearLayout>
