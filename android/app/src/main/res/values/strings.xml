<resources>
    <string name="app_name">DueAshore</string>
</resources>
