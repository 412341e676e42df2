<resources>
    <string name="app_name">Due Ashore</string>
</resources>
