from django import forms
from django.utils.translation import gettext_lazy as _

from cabas.ratings.models import MAX_COMMENT_LENGTH, MAX_STARS, MIN_STARS

STAR_VALUES = range(MIN_STARS, MAX_STARS + 1)


class CommentField(forms.CharField):
    """A browser counts a line break as one character but submits it as CRLF."""

    def to_python(self, value: str | None) -> str:
        return (super().to_python(value) or "").replace("\r\n", "\n")


class RatingForm(forms.Form):
    stars = forms.TypedChoiceField(
        choices=[(value, value) for value in STAR_VALUES],
        coerce=int,
        error_messages=dict.fromkeys(
            ("required", "invalid_choice"), _("Choose from 1 to 5 stars.")
        ),
    )
    comment = CommentField(
        required=False, max_length=MAX_COMMENT_LENGTH, widget=forms.Textarea({"rows": 2})
    )
