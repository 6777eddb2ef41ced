<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group
        android:pivotX="50"
        android:pivotY="50"
        android:scaleX="0.52"
        android:scaleY="0.52">
        <path
            android:fillColor="#E2502B"
            android:pathData="M50 27C58 21 72 21 82 29C92 37 96 49 94 61C91 81 73 94 50 94C27 94 9 81 6 61C4 49 8 37 18 29C28 21 42 21 50 27Z" />
        <path
            android:fillColor="#C63F1E"
            android:pathData="M88 36C94 44 95.5 52 94 61C91 81 73 94 50 94C35 94 22 88.5 14 79C23 84 33 86 44 85C72 82 92 62 88 36Z" />
        <path
            android:strokeColor="#FCEBE1"
            android:strokeLineCap="round"
            android:strokeWidth="5"
            android:pathData="M18 55C18 62 21 68 26 72" />
        <path
            android:fillColor="#5C9147"
            android:pathData="M50 21C42 13 31 13 22 18C27 23 32 26 38 27C31 31 27 37 26 44C34 43 40 40 44 35C44 41 46 46 50 50C54 46 56 41 56 35C60 40 66 43 74 44C73 37 69 31 62 27C68 26 73 23 78 18C69 13 58 13 50 21Z" />
        <path
            android:strokeColor="#5C9147"
            android:strokeLineCap="round"
            android:strokeWidth="6"
            android:pathData="M50 25C49 18 51 12 57 8" />
    </group>
</vector>
