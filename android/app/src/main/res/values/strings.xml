<resources>
  <string name="app_name">Fanfare</string>
</resources>