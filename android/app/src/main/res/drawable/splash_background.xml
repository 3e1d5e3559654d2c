<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/page" />
    <item android:width="88dp" android:height="88dp" android:gravity="center">
        <shape>
            <solid android:color="@color/brand" />
            <corners android:radius="22dp" />
        </shape>
    </item>
    <item
        android:width="132dp"
        android:height="132dp"
        android:drawable="@drawable/ic_launcher_foreground"
        android:gravity="center" />
</layer-list>
