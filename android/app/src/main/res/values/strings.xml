<resources>
    <string name="app_name">Ripely</string>
</resources>
