<resources>
    <string name="app_name">Proofline</string>
</resources>
