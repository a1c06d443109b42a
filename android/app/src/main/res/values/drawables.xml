<resources>
    <!-- Overrides the icon of Media3's playback notification. -->
    <drawable name="media3_notification_small_icon">@drawable/ic_notification</drawable>
</resources>
