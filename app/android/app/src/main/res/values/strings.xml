<resources>
    <string name="app_name">PestWatch</string>
</resources>
