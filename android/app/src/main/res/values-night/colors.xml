<resources>
    <color name="accent">#6DB9F7</color>
    <color name="page">#040B11</color>
</resources>
