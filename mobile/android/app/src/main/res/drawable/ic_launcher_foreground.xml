<?xml version="1.0" encoding="utf-8"?>
<!-- The mark fits the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.66"
        android:scaleY="0.66"
        android:translateX="21"
        android:translateY="21">
        <path
            android:pathData="M34.4,63.4L14.6,55.0M38.0,58.0L19.6,39.6M43.5,54.3L32.6,28.0M50.0,53.0L50.0,23.5M56.5,54.3L67.4,28.0M62.0,58.0L80.4,39.6M65.6,63.4L85.4,55.0"
            android:strokeColor="@color/highlight"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
        <path
            android:fillColor="@color/highlight"
            android:pathData="M41.5,71a8.5,8.5 0,0 1,17 0q0,2 -2,2.4l-2.6,0.6a4.2,4.2 0,0 1,-7.8 0l-2.6,-0.6q-2,-0.4 -2,-2.4z" />
    </group>
</vector>
