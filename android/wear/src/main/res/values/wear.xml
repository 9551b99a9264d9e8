<resources>
    <!-- How the phone tells a watch that has this app from one that does not. -->
    <string-array name="android_wear_capabilities" translatable="false">
        <item>disc_bag_watch</item>
    </string-array>
</resources>
