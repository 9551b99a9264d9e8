<resources>
    <string name="app_name">Disc Bag</string>
</resources>
