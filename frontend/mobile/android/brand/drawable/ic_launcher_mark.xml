<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="120" android:viewportHeight="120">
    <group android:translateX="36" android:translateY="36">
        <path android:fillColor="#F2E8CF" android:pathData="M19.5,2.6A22,22 0 1 0 45.4,28.5A18.6,18.6 0 0 1 19.5,2.6ZM35,2.5L23.5,18H30.5L28.5,29L40.5,13H33.3Z" />
    </group>
</vector>
