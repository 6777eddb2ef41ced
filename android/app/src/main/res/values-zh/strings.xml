<resources>
    <string name="reminder_channel_name">到期提醒</string>
</resources>
