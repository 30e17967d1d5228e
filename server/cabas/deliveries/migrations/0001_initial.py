import uuid

import django.db.models.deletion
import django.db.models.functions.text
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models

import cabas.core.encryption


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("stores", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Delivery",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                ("order_ref", models.CharField(max_length=40)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("open", "Open"),
                            ("booked", "Booked"),
                            ("ready", "Ready"),
                            ("collected", "Collected"),
                            ("delivered", "Delivered"),
                            ("failed", "Failed"),
                            ("cancelled", "Cancelled"),
                            ("expired", "Expired"),
                        ],
                        default="open",
                        max_length=10,
                    ),
                ),
                ("postal_code", models.CharField(max_length=5)),
                ("town", models.CharField(max_length=100)),
                ("approximate_lat", models.FloatField()),
                ("approximate_lon", models.FloatField()),
                ("window_start", models.DateTimeField()),
                ("window_end", models.DateTimeField()),
                ("bags", models.PositiveSmallIntegerField()),
                (
                    "weight_class",
                    models.CharField(
                        choices=[("light", "Light"), ("medium", "Medium"), ("heavy", "Heavy")],
                        max_length=10,
                    ),
                ),
                ("tip_cents", models.PositiveIntegerField()),
                ("retailer_notes", models.CharField(blank=True, max_length=500)),
                ("requires_age_check", models.BooleanField(default=False)),
                ("recipient_name", models.CharField(max_length=100)),
                ("recipient_phone", models.CharField(max_length=16)),
                ("address", models.CharField(max_length=200)),
                ("lat", models.FloatField(null=True)),
                ("lon", models.FloatField(null=True)),
                ("has_pin", models.BooleanField(default=False)),
                ("access_notes", models.CharField(blank=True, max_length=500)),
                ("handover_code", cabas.core.encryption.EncryptedTextField()),
                ("tracking_token", models.CharField(max_length=32, unique=True)),
                ("recipient_erased_at", models.DateTimeField(null=True)),
                ("on_route_id", models.UUIDField(null=True)),
                ("wrong_code_count", models.PositiveSmallIntegerField(default=0)),
                ("code_resend_count", models.PositiveSmallIntegerField(default=0)),
                ("booked_at", models.DateTimeField(null=True)),
                ("collected_at", models.DateTimeField(null=True)),
                ("delivered_at", models.DateTimeField(null=True)),
                ("ended_at", models.DateTimeField(null=True)),
                ("returned_at", models.DateTimeField(null=True)),
                ("republished_at", models.DateTimeField(null=True)),
                ("store_closed_reported_at", models.DateTimeField(null=True)),
                ("route_alerts_sent_at", models.DateTimeField(null=True)),
                ("unbooked_warned_at", models.DateTimeField(null=True)),
                ("pickup_reminded_at", models.DateTimeField(null=True)),
                ("overdue_reported_at", models.DateTimeField(null=True)),
                (
                    "deliverer",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="deliveries",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "store",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="deliveries",
                        to="stores.store",
                    ),
                ),
            ],
            options={
                "verbose_name_plural": "deliveries",
            },
        ),
        migrations.CreateModel(
            name="DelivererPosition",
            fields=[
                (
                    "delivery",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="deliverer_position",
                        serialize=False,
                        to="deliveries.delivery",
                    ),
                ),
                ("lat", models.FloatField()),
                ("lon", models.FloatField()),
                ("recorded_at", models.DateTimeField(default=django.utils.timezone.now)),
            ],
        ),
        migrations.CreateModel(
            name="DeliveryEvent",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "type",
                    models.CharField(
                        choices=[
                            ("published", "Published"),
                            ("edited", "Edited"),
                            ("tip_raised", "Tip Raised"),
                            ("booked", "Booked"),
                            ("released", "Released"),
                            ("ready", "Ready"),
                            ("collected", "Collected"),
                            ("problem_reported", "Problem Reported"),
                            ("handover_locked", "Handover Locked"),
                            ("handover_unlocked", "Handover Unlocked"),
                            ("delivered", "Delivered"),
                            ("failed", "Failed"),
                            ("returned", "Returned"),
                            ("cancelled", "Cancelled"),
                            ("expired", "Expired"),
                            ("republished", "Republished"),
                        ],
                        max_length=20,
                    ),
                ),
                ("reason", models.CharField(blank=True, max_length=500)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "actor",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "delivery",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="events",
                        to="deliveries.delivery",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="LateCancellation",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "deliverer",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="late_cancellations",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "delivery",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="deliveries.delivery",
                    ),
                ),
            ],
        ),
        migrations.AddIndex(
            model_name="delivery",
            index=models.Index(
                condition=models.Q(("ended_at", None)),
                fields=["store", "status", "window_end"],
                name="delivery_search",
            ),
        ),
        migrations.AddIndex(
            model_name="delivery",
            index=models.Index(
                condition=models.Q(("route_alerts_sent_at", None), ("status", "open")),
                fields=["created_at"],
                name="delivery_alerts_due",
            ),
        ),
        migrations.AddIndex(
            model_name="delivery",
            index=models.Index(fields=["store", "window_start"], name="delivery_by_store"),
        ),
        migrations.AddIndex(
            model_name="delivery",
            index=models.Index(fields=["store", "ended_at"], name="delivery_ended_by_store"),
        ),
        migrations.AddIndex(
            model_name="delivery",
            index=models.Index(
                django.db.models.functions.text.Upper("order_ref"),
                models.OrderBy(models.F("created_at"), descending=True),
                name="delivery_by_order_ref",
            ),
        ),
        migrations.AddIndex(
            model_name="delivery",
            index=models.Index(
                fields=["recipient_phone", "-created_at"], name="delivery_by_recipient"
            ),
        ),
        migrations.AddIndex(
            model_name="delivery",
            index=models.Index(
                fields=["deliverer", "-created_at"], name="delivery_deliverer_latest"
            ),
        ),
        migrations.AddIndex(
            model_name="delivery",
            index=models.Index(
                fields=["deliverer", "status"],
                include=("on_route_id",),
                name="delivery_by_deliverer",
            ),
        ),
        migrations.AddIndex(
            model_name="delivery",
            index=models.Index(
                condition=models.Q(("deliverer__isnull", False), ("ended_at__isnull", False)),
                fields=["deliverer", "-ended_at"],
                name="delivery_history",
            ),
        ),
        migrations.AddIndex(
            model_name="delivery",
            index=models.Index(
                condition=models.Q(("on_route_id__isnull", False), ("status", "delivered")),
                fields=["deliverer"],
                name="delivery_delivered_on_route",
            ),
        ),
        migrations.AddIndex(
            model_name="delivery",
            index=models.Index(
                condition=models.Q(("status__in", ("open", "booked", "ready", "collected"))),
                fields=["status", "window_end"],
                name="delivery_unfinished",
            ),
        ),
        migrations.AddIndex(
            model_name="delivery",
            index=models.Index(
                condition=models.Q(("status", "open"), ("unbooked_warned_at", None)),
                fields=["window_start"],
                name="delivery_warning_due",
            ),
        ),
        migrations.AddIndex(
            model_name="delivery",
            index=models.Index(
                condition=models.Q(("returned_at", None), ("status", "failed")),
                fields=["store"],
                name="delivery_return_due",
            ),
        ),
        migrations.AddIndex(
            model_name="delivery",
            index=models.Index(
                condition=models.Q(("ended_at__isnull", False), ("recipient_erased_at", None)),
                fields=["ended_at"],
                name="delivery_erasure_due",
            ),
        ),
        migrations.AddConstraint(
            model_name="delivery",
            constraint=models.CheckConstraint(
                condition=models.Q(("bags__range", (1, 10))), name="delivery_bags_range"
            ),
        ),
        migrations.AddConstraint(
            model_name="delivery",
            constraint=models.CheckConstraint(
                condition=models.Q(("tip_cents__range", (100, 5000))), name="delivery_tip_range"
            ),
        ),
        migrations.AddConstraint(
            model_name="delivery",
            constraint=models.CheckConstraint(
                condition=models.Q(("window_end__gt", models.F("window_start"))),
                name="delivery_window_order",
            ),
        ),
        migrations.AddConstraint(
            model_name="delivery",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("deliverer__isnull", False),
                    models.Q(
                        ("status__in", ("booked", "ready", "collected", "delivered")), _negated=True
                    ),
                    _connector="OR",
                ),
                name="delivery_has_deliverer",
            ),
        ),
        migrations.AddConstraint(
            model_name="delivery",
            constraint=models.UniqueConstraint(
                condition=models.Q(("status__in", ("open", "booked", "ready", "collected"))),
                fields=("store", "order_ref"),
                name="delivery_order_ref_unique",
            ),
        ),
    ]
