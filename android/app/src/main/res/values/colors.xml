<resources>
    <color name="primary">#006EC2</color>
    <color name="accent">#006EC2</color>
    <color name="page">#F1F3F6</color>
</resources>
