<resources>
    <string name="reminder_channel_name">소비기한 알림</string>
</resources>
