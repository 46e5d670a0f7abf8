<ProgressBar xmlns:android="http://schemas.android.com/apk/res/android"
    style="@android:style/Widget.Material.ProgressBar.Horizontal"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:importantForAccessibility="no"
    android:max="100"
    android:progressTint="@color/primary"
    android:secondaryProgressTint="@color/primary" />
