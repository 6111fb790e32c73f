<resources>
  <color name="background">#F1F5F9</color>
  <color name="colorPrimary">#047857</color>
  <color name="icon_background">#065F46</color>
</resources>
