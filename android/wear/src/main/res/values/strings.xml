<resources>
    <string name="no_snapshot">Open the app on your phone</string>
    <string name="empty_bag">Your bag is empty</string>
    <string name="disc_gone">No longer in your bag</string>
    <string name="updated">Updated %1$s</string>
    <string name="omitted">%1$d more on your phone</string>

    <string name="putter">Putters</string>
    <string name="midrange">Midranges</string>
    <string name="fairway">Fairway drivers</string>
    <string name="distance">Distance drivers</string>

    <string name="understable">Understable</string>
    <string name="stable">Stable</string>
    <string name="overstable">Overstable</string>

    <string name="flight_spoken">Speed %1$s, glide %2$s, turn %3$s, fade %4$s</string>
    <string name="wear">Wear %1$d of 10</string>
</resources>
