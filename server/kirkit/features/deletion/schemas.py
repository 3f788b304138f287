from kirkit.core.schemas import Name, Schema
from kirkit.features.auth.schemas import Password


class BusinessDeletion(Schema):
    # The typed confirmation. Case and Turkish accents are ignored.
    business_name: Name
    password: Password
