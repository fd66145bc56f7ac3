import factory

from members.models import Member


class MemberFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Member

    phone = factory.Sequence(lambda index: f"+1720{2000000 + index}")
    name = factory.Sequence(lambda index: f"Member {index:05}")
