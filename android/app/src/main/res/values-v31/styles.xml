<resources>
    <!-- The system draws the launcher icon on this background. -->
    <style name="SplashTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/page</item>
    </style>
</resources>
