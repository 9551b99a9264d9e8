<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Without it the system refuses every connection, whichever library tries. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
