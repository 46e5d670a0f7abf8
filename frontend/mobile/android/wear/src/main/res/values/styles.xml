<resources>
    <style name="Line" parent="">
        <item name="android:gravity">center</item>
        <item name="android:textColor">@color/onSurfaceVariant</item>
        <item name="android:textSize">13sp</item>
    </style>
    <style name="Label" parent="Line">
        <item name="android:paddingTop">10dp</item>
    </style>
    <style name="Value" parent="Line">
        <item name="android:textColor">@color/onSurface</item>
        <item name="android:textSize">16sp</item>
        <item name="android:textStyle">bold</item>
    </style>
    <style name="Warning" parent="Value">
        <item name="android:textColor">@color/warning</item>
    </style>
    <style name="Figure" parent="Value">
        <item name="android:textSize">32sp</item>
    </style>
    <style name="DoubtfulFigure" parent="Line">
        <item name="android:textSize">32sp</item>
    </style>
</resources>
