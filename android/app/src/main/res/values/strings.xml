<resources>
    <string name="app_name">Sumleaf</string>
</resources>
