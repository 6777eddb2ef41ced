<resources>
    <string name="reminder_channel_name">期限のリマインダー</string>
</resources>
