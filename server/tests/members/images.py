from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_jpeg():
    return encode_image(Image.new("RGB", (64, 48), "red"))


def upload_photo(client, content):
    upload = SimpleUploadedFile("photo.jpg", content, "image/jpeg")
    return client.post("/me/photo", {"photo": upload}, format="multipart")
