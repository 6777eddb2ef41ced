<resources>
    <color name="background">#FBF7F1</color>
    <color name="icon_background">#FBF7F1</color>
    <color name="primary">#B24A20</color>
</resources>
