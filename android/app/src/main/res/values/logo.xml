<resources>
    <!-- The path of assets/icon/icon.svg, on the 108-unit grid of an adaptive icon. -->
    <string name="logo_path" translatable="false">M52.3,28.1a3,3 0,0 1,3.4 0l13,9a3,3 0,0 1,1.3 2.47v23.43h-32v-23.43a3,3 0,0 1,1.3 -2.47zM48.5,42v11.6a1.5,1.5 0,0 0,2.26 1.29l9.9,-5.8a1.5,1.5 0,0 0,0 -2.58l-9.9,-5.8a1.5,1.5 0,0 0,-2.26 1.29zM38,65.5h32v4h-32zM38,72h32v5a2,2 0,0 1,-2 2h-28a2,2 0,0 1,-2 -2z</string>
</resources>
