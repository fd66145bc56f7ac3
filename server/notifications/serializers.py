from rest_framework import serializers

from notifications.models import DEVICE_TOKEN_MAX_LENGTH


class DeviceSerializer(serializers.Serializer):
    device_token = serializers.CharField(max_length=DEVICE_TOKEN_MAX_LENGTH)
