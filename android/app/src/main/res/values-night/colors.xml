<resources>
  <color name="background">#0B1220</color>
  <color name="colorPrimary">#34D399</color>
</resources>
