<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:rotation="-20" android:scaleX="1" android:scaleY="1">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M28,48a26,11.5 0 1,0 52,0a26,11.5 0 1,0 -52,0ZM37,47a17,6.6 0 1,0 34,0a17,6.6 0 1,0 -34,0ZM39.2,46.7a14.8,5.1 0 1,0 29.6,0a14.8,5.1 0 1,0 -29.6,0Z" />
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M28,52.4C31,59 42,61.6 54,61.6S77,59 80,52.4C80.4,61 68,66 54,66S27.6,61 28,52.4Z" />
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M36,67.4C42,69.8 50,70.6 60,70.2C52,73.2 42,72.2 36,67.4Z" />
    </group>
</vector>
