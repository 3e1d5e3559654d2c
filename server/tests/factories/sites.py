from factory import RelatedFactory, SelfAttribute, Sequence

from daymark.sites.models import Site, SiteVersion
from tests.factories.base import BaseFactory


class SiteVersionFactory(BaseFactory):
    class Meta:
        model = SiteVersion
        exclude = ("site",)

    site = None
    site_id = SelfAttribute("site.id")
    version = SelfAttribute("site.version")
    lat = SelfAttribute("site.lat")
    lng = SelfAttribute("site.lng")
    radius_m = SelfAttribute("site.radius_m")


class SiteFactory(BaseFactory):
    class Meta:
        model = Site

    name = Sequence(lambda index: f"Site {index:04}")
    address = Sequence(lambda index: f"{index + 1} Mill Lane")
    lat = 40.7
    lng = -74.0
    radius_m = 150
    current_version = RelatedFactory(SiteVersionFactory, factory_related_name="site")
