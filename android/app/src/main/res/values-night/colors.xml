<resources>
    <color name="background">#17120F</color>
    <color name="primary">#F29A6E</color>
</resources>
