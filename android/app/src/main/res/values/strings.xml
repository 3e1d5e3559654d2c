<resources>
    <string name="app_name">Daymark</string>
</resources>
