from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from cabas.support.services import MessageContent, send_agent_message, send_user_message


def create_user_message(user, text="Hello", delivery=None):
    return send_user_message(user=user, content=MessageContent(text), delivery=delivery)


def create_agent_message(thread, agent, text="How can we help?"):
    return send_agent_message(thread=thread, agent=agent, content=MessageContent(text))


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_upload(content=None):
    content = content or encode_image(Image.new("RGB", (40, 20), "red"))
    return SimpleUploadedFile("photo.jpg", content, "image/jpeg")
