<resources>
    <!-- Android 12 and later draw the launcher icon on this colour themselves. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/page</item>
    </style>
</resources>
