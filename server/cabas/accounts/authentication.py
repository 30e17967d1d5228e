from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed

from cabas.accounts.models import AuthToken, User
from cabas.accounts.tokens import authenticate_token


class BearerAuthentication(TokenAuthentication):
    keyword = "Bearer"
    model = AuthToken

    def authenticate_credentials(self, key: str) -> tuple[User, AuthToken]:
        auth_token = authenticate_token(key)
        if auth_token is None:
            raise AuthenticationFailed
        return auth_token.user, auth_token
