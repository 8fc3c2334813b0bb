<resources>
  <string name="app_name">Freelancer Tracker</string>
  <string name="widget_name">Today</string>
  <string name="widget_description">Your running timer and today’s hours.</string>
  <string name="widget_idle">No timer running</string>
  <string name="widget_idle_hint">Tap to start one</string>
  <string name="widget_other_timers">+%1$d more running</string>
  <string name="widget_hours_today">%1$s today</string>
  <string name="widget_of_goal">of %1$s</string>
  <string name="widget_percent">%1$d%%</string>
</resources>
