<resources>
    <string name="app_name" translatable="false">Ripely</string>
    <string name="reminder_channel_name">Expiry reminders</string>
</resources>
