<resources>
    <string name="reminder_channel_name">Rappels de péremption</string>
</resources>
