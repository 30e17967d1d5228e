from datetime import timedelta

# Before `window_start`.
UNBOOKED_WARNING_NOTICE = timedelta(hours=2)
PICKUP_REMINDER_NOTICE = timedelta(hours=1)

# After `window_end`, before a booking expires or a collected delivery is overdue.
GRACE_PERIOD = timedelta(minutes=30)
