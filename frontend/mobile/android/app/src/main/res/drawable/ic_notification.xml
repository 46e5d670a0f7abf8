<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="52" android:viewportHeight="52">
    <group android:translateX="2" android:translateY="2">
        <path android:fillColor="#FFFFFF" android:pathData="M19.5,2.6A22,22 0 1 0 45.4,28.5A18.6,18.6 0 0 1 19.5,2.6ZM35,2.5L23.5,18H30.5L28.5,29L40.5,13H33.3Z" />
    </group>
</vector>
