<resources>
    <string name="app_name">Page Turner</string>
</resources>
