-- PostgreSQL runs this once, on an empty volume. Neither role can connect to the other's database.
\getenv curbloop_password DATABASE_PASSWORD
\getenv keycloak_password KEYCLOAK_DATABASE_PASSWORD

CREATE ROLE curbloop LOGIN PASSWORD :'curbloop_password';
CREATE ROLE keycloak LOGIN PASSWORD :'keycloak_password';
CREATE DATABASE curbloop OWNER curbloop;
CREATE DATABASE keycloak OWNER keycloak;
REVOKE CONNECT ON DATABASE curbloop, keycloak FROM PUBLIC;
