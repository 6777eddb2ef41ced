<resources>
    <string name="reminder_channel_name">期限の通知</string>
</resources>
