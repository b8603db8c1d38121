<!-- Drawn by scripts/nativeIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="136" android:viewportHeight="136">
    <group android:translateX="36" android:translateY="36">
        <path android:fillColor="#ffffff" android:fillType="evenOdd" android:pathData="M32 3a23 23 0 0 0-23 23c0 14 14 27 20.6 34a3.3 3.3 0 0 0 4.8 0C41 53 55 40 55 26A23 23 0 0 0 32 3zM26.5 17.5a5.5 5.5 0 0 1 11 0zM31 19.5h-3a5 5 0 0 0-3.3 1.2l-4.2-3.5a1.3 1.3 0 0 0-1.7 2l4.4 3.7a5 5 0 0 0-.2 1.6v2.2h-5.5a1.3 1.3 0 0 0 0 2.6H23v1.2a9 9 0 0 0 .6 3.2l-4.3 3.7a1.3 1.3 0 0 0 1.7 2l3.9-3.4a9 9 0 0 0 6.1 3.4zM33 19.5h3a5 5 0 0 1 3.3 1.2l4.2-3.5a1.3 1.3 0 0 1 1.7 2l-4.4 3.7a5 5 0 0 1 .2 1.6v2.2h5.5a1.3 1.3 0 0 1 0 2.6H41v1.2a9 9 0 0 1-.6 3.2l4.3 3.7a1.3 1.3 0 0 1-1.7 2l-3.9-3.4a9 9 0 0 1-6.1 3.4z" />
    </group>
</vector>
