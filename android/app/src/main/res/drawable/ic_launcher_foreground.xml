<!-- The paths are those of src/assets/appIcon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="@color/accent"
        android:fillType="evenOdd"
        android:pathData="M54,33 a16,16 0 0 1 16,16 c0,9.6 -9.3,20.2 -14.1,25.7 a2.5,2.5 0 0 1 -3.8,0 C47.3,69.2 38,58.6 38,49 a16,16 0 0 1 16,-16 Z M52,42.5 v13 a2,2 0 0 0 4,0 v-13 a2,2 0 0 0 -4,0 Z M45,46.5 v5 a2,2 0 0 0 4,0 v-5 a2,2 0 0 0 -4,0 Z M59,46.5 v5 a2,2 0 0 0 4,0 v-5 a2,2 0 0 0 -4,0 Z" />
    <path
        android:pathData="M74.3,38.2 a23,23 0 0 1 0,21.6 M33.7,38.2 a23,23 0 0 0 0,21.6"
        android:strokeColor="@color/secondary"
        android:strokeLineCap="round"
        android:strokeWidth="3.6" />
</vector>
